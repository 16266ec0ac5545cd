// Reads [filePath, code] pairs as JSON from standard input and prints the rules that each violates.
const fs = require('node:fs');
const { ESLint } = require('eslint');

async function lintSamples(samples) {
  const eslint = new ESLint();
  const ruleIdsBySample = {};
  for (const [filePath, code] of samples) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    ruleIdsBySample[`${filePath}: ${code}`] = messages.map((message) => message.ruleId);
  }
  console.log(JSON.stringify(ruleIdsBySample));
}

lintSamples(JSON.parse(fs.readFileSync(0, 'utf8')));
