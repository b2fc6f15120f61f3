const { name, slug, scheme, userInterfaceStyle, web } = require("../app.json").expo;

module.exports = {
  name: `${name} (stand-in)`,
  slug: `${slug}-stand-in`,
  scheme,
  userInterfaceStyle,
  platforms: ["android", "ios", "web"],
  web: { bundler: web.bundler, output: web.output },
};
