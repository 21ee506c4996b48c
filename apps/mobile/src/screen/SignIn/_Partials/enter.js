import {wipeAreas} from '../../../areas';
import {startSignIn} from '../../../store/account/actions';

// Makes a form's `onSubmit` out of a request that answers with a token.
export const enterWith = (request) => async (values) =>
  startSignIn((await request(values)).token, wipeAreas);
