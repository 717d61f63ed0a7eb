// Metro resolves an asset to a numeric module ID.
module.exports = 1;
