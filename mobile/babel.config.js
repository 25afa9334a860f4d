// Metro finds this preset by itself; Jest needs the file.
module.exports = { presets: ['babel-preset-expo'] };
