// With darkMode "media", NativeWind's browser runtime throws when the stylesheet loads late.
// The theme is unaffected: its variables use a media query of their own.
module.exports = { ...require("../tailwind.config.js"), darkMode: "class" };
