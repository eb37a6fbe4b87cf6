import { describeApiContract } from '../contract/apiContract';
import { openTestStore } from '../support/testServer';

describeApiContract(openTestStore);
