// A required asset becomes its path, from which the expo-asset mock serves the real file.
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
