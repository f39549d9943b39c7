// Runs before `npm run dev`, so it can import no package.
import { existsSync, readFileSync } from 'node:fs';

const { dependencies, devDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const missingNames = Object.keys({ ...dependencies, ...devDependencies }).filter(
  name => !existsSync(`node_modules/${name}/package.json`),
);

if (missingNames.length > 0) {
  const examples = missingNames.slice(0, 3).join(', ');
  console.error(`\nNode packages are missing (such as ${examples}). Run \`npm ci\`.\n`);
  process.exit(1);
}
