import { createMemoryBackend } from '../../dev/cloud/memoryBackend';
import { createMemoryCloud } from '../../dev/cloud/memoryCloud';
import { describeBackendContract } from './backendContract';

const cloud = createMemoryCloud();

describeBackendContract(() => createMemoryBackend(cloud));
