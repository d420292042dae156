module.exports = { displayName: 'frontend' };
