module.exports = { ...require('../app.config'), platforms: ['web'] };
