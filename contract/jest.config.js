module.exports = { ...require('../jest.node'), displayName: 'contract' };
