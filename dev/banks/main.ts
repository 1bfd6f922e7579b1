import { openBankStore } from './bankStore';
import { startLocalBanks } from './startLocalBanks';

// A separate process, because oidc-provider is an ES module. Control port 0 selects free ports.
const [controlPort, storePath] = process.argv.slice(2);
const store = openBankStore(storePath);

startLocalBanks(Number(controlPort), store).then((controlUrl) => {
  console.log(`Local banks: ${controlUrl}`);
});

process.on('exit', () => store.save());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
// Standard input closes when the parent process ends, however it ends.
process.stdin.on('end', () => process.exit()).resume();
