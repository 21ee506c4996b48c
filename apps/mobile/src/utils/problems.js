import {fieldProblemCode, problemText} from '@telehealth/rules/problems';
import i18n from '../locales';
import {toast} from './feedback';

// The words for a Problem, or for any other error, in the member's language.
export const problemMessage = (error) =>
  problemText(error?.code, i18n.language, error?.details);

// The same for a react-hook-form error, whose message is a problem code.
export const fieldMessage = (error) =>
  error &&
  problemMessage({
    code: fieldProblemCode(error.message),
    details: error.details,
  });

export const toastProblem = (error) => toast(problemMessage(error));
