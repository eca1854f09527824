import { expose } from 'comlink';

import { databaseApi } from './database';
import { filesApi } from './files';

const storageApi = { ...databaseApi, ...filesApi };

export type StorageApi = typeof storageApi;

expose(storageApi);
