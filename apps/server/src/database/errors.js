import {Problem} from '@telehealth/rules/problems';

// For `.catch`: turns a broken constraint into the problem named for it.
export const refuseOn = (codesByConstraint) => (error) => {
  const code = codesByConstraint[error.constraint];
  throw code ? new Problem(code) : error;
};

// For `executeTakeFirstOrThrow`.
export const notFound = () => new Problem('not_found');
