// Lets Expo's config loader import another TypeScript file.
import 'tsx/cjs';
import { createAppConfig } from '../app.config';

export default createAppConfig('development', '../assets/brand');
