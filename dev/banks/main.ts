import { startLocalBanks } from './startLocalBanks';

// A separate process, because oidc-provider is an ES module with a process-wide token store.
// The argument is the control port; 0 selects free ports.
startLocalBanks(Number(process.argv[2])).then((controlUrl) => {
  console.log(`Local banks: ${controlUrl}`);
});

// Standard input closes when the parent process ends, however it ends.
process.stdin.on('end', () => process.exit()).resume();
