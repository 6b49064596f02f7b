module.exports = require('./run/metro')(__dirname);
