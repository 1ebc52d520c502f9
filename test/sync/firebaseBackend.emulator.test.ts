import { describeBackendContract } from './backendContract';
import { setUpEmulatorBackends } from './emulatorBackends';

describeBackendContract(setUpEmulatorBackends());
