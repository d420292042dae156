module.exports = { ...require('../jest.node'), displayName: 'backend' };
