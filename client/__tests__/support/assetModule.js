// Metro turns an imported asset into a number.
module.exports = 1;
