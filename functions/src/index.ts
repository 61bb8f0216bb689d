// Must stay first: a callable reads the global options when it is defined.
import './callable/configure-runtime';

export { deleteAccount } from './account/delete-account';
export { suggestMeals } from './meals/suggest-meals';
export { scanPhoto } from './scan/scan-photo';
