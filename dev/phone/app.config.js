const appConfig = require('@golf/mobile/app.config.js');

module.exports = { ...appConfig, name: `${appConfig.name} Dev` };
