import { describeApiContract } from '../contract/apiContract';
import { MemoryStore } from './memoryStore';

describeApiContract(async () => new MemoryStore());
