module.exports = require('@driver-alert/mobile/scripts/metroConfig').metroConfig(__dirname);
