module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // drizzle's migration bundle imports .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
