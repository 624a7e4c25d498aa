const createWebConfig = require('../../web/webpack.config');

/** The release configuration with the test entry, built once and served from memory. */
module.exports = (environment, options) => {
  const webConfig = createWebConfig(environment, options);
  return {
    ...webConfig,
    entry: './test/web/index.web.js',
    devtool: false,
    stats: 'errors-warnings',
    watchOptions: {ignored: /./},
    devServer: {...webConfig.devServer, client: false, compress: false, hot: false, webSocketServer: false},
  };
};
