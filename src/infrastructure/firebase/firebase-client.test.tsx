import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFirebaseClient } from './firebase-client';

describe('createFirebaseClient', () => {
  it('reads the persisted login from AsyncStorage', async () => {
    const { auth } = createFirebaseClient({ apiKey: 'api-key', appId: 'app-id', projectId: 'demo-project' });
    await auth.authStateReady();
    expect(AsyncStorage.getItem).toHaveBeenCalledWith(expect.stringContaining('firebase:authUser:api-key'));
  });
});
