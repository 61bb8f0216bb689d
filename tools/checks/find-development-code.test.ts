import { findDevelopmentCode } from './find-development-code';

const appSource = { path: '/src/core/result.ts', content: '' };

function checkBundle({ code = '', sources = [] }) {
  return findDevelopmentCode({ code, sources: [appSource, ...sources] });
}

describe('findDevelopmentCode', () => {
  it('accepts a library that defines the emulator functions', () => {
    const source = {
      path: '/node_modules/firebase/dev/auth.js',
      content: 'function connectAuthEmulator() {}',
    };
    expect(checkBundle({ code: source.content, sources: [source] })).toEqual([]);
  });

  it.each(['/dev/test-login.ts', '/test/support/admin.ts', '/src/domain/__fixtures__/rows.ts'])(
    'reports the module %s',
    (path) => {
      expect(checkBundle({ sources: [{ path, content: '' }] })).toEqual([`includes ${path}`]);
    },
  );

  it('reports app code that connects to an emulator', () => {
    const sources = [{ path: '/index.ts', content: 'connectAuthEmulator(auth, url)' }];
    expect(checkBundle({ sources })).toEqual(['refers to an emulator in /index.ts']);
  });

  it.each(['demo-rummage', '127.0.0.1:9099', 'Test Cook'])('reports the inlined string %s', (text) => {
    expect(checkBundle({ code: `var a="${text}"` })).toEqual([`contains "${text}"`]);
  });

  it('throws when the source paths have another format', () => {
    const sources = [{ path: 'src/core/result.ts', content: '' }];
    expect(() => findDevelopmentCode({ code: '', sources })).toThrow('lists no file under /src/');
  });
});
