module.exports = require('./scripts/metroConfig').metroConfig(__dirname);
