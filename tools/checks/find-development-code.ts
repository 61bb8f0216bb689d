import { EMULATOR_APP_OPTIONS, EMULATOR_PORTS } from '../../dev/emulator-settings';
import { TEST_DISPLAY_NAME } from '../../dev/test-login';

export interface Bundle {
  code: string;
  /** From the source map. Each path starts with a slash and is relative to the project root. */
  sources: { path: string; content: string }[];
}

const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|tools)\/|\/__fixtures__\/|\.test\.tsx?$/;
const EMULATOR_USE_PATTERN = /connect\w+Emulator|localhost|127\.0\.0\.1|10\.0\.2\.2/;

const DEVELOPMENT_STRINGS = [
  TEST_DISPLAY_NAME,
  ...Object.values(EMULATOR_APP_OPTIONS),
  ...Object.values(EMULATOR_PORTS).flatMap((port) => [`localhost:${port}`, `127.0.0.1:${port}`]),
];

/** Returns one message for each piece of development code or data in `bundle`. */
export function findDevelopmentCode({ code, sources }: Bundle): string[] {
  // Libraries legitimately mention loopback addresses, and Firebase defines the connect functions.
  const projectSources = sources.filter(
    ({ path }) => path.startsWith('/') && !path.includes('/node_modules/'),
  );
  if (!projectSources.some(({ path }) => path.startsWith('/src/'))) {
    throw new Error('The source map lists no file under /src/, so its paths cannot be checked.');
  }
  return [
    ...projectSources
      .filter(({ path }) => DEVELOPMENT_PATH_PATTERN.test(path))
      .map(({ path }) => `includes ${path}`),
    ...projectSources
      .filter(({ content }) => EMULATOR_USE_PATTERN.test(content))
      .map(({ path }) => `refers to an emulator in ${path}`),
    ...DEVELOPMENT_STRINGS.filter((text) => code.includes(text)).map((text) => `contains "${text}"`),
  ];
}
