import { ExpectedError } from '../../utils/errors';

export class DiskFull extends ExpectedError {
  constructor() {
    super('This device has no storage left. Free some space, then try again.');
  }
}
