export class DiskFull extends Error {
  constructor() {
    super('This device has no storage left. Free some space, then try again.');
  }
}
