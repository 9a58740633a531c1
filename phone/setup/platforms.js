const {resolve} = require('node:path');

const names = process.env.PHONE ? [process.env.PHONE] : ['ios', 'android'];

module.exports = names.map(name => ({
  name,
  bundle: resolve(__dirname, `../../dist/phone/${name}.bundle`),
}));
