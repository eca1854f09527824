// Prints the Tailwind stylesheet named by the first argument, compiled as Metro compiles it.
const { readFileSync } = require('node:fs');

const tailwind = require('@tailwindcss/postcss');
const postcss = require('postcss');

const [path] = process.argv.slice(2);
void postcss([tailwind({ optimize: false })])
  .process(readFileSync(path), { from: path })
  .then((result) => process.stdout.write(result.css));
