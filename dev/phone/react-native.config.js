module.exports = require('@golf/mobile/react-native.config.js');
