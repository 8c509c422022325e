import { secretsIn, webStorage } from './webStorage';

export const storage = webStorage(localStorage, 'app:');
export const secrets = secretsIn(webStorage(localStorage, 'secret:'));
