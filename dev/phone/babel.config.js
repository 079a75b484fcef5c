module.exports = require('@golf/mobile/babel.config.js');
