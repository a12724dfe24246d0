module.exports = require("@meantime/mobile/babel.config");
