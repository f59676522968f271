// Runs its arguments as a command without administrator rights, which Wine gives every program.
import koffi from 'koffi';

const OWN_PROCESS = -1;
const TOKEN_ALL_ACCESS = 0xf01ff;
const TOKEN_LINKED_TOKEN = 19;
const SECURITY_IMPERSONATION = 2;
const TOKEN_PRIMARY = 1;
/** The size of STARTUPINFOW on 64-bit Windows, and where its fields lie. */
const STARTUP = { bytes: 104, flags: 60, handles: 80 };
const STARTF_USESTDHANDLES = 0x100;
const STANDARD_HANDLES = [-10, -11, -12];
const INHERIT = 1;
const INFINITE = 0xffffffff;

const advapi32 = koffi.load('advapi32.dll');
const kernel32 = koffi.load('kernel32.dll');

const [own, linked, limited] = [[0], [0], [0]];
advapi32.func('int OpenProcessToken(intptr_t, uint32_t, _Out_ intptr_t *)')(
  OWN_PROCESS,
  TOKEN_ALL_ACCESS,
  own,
);
advapi32.func('int GetTokenInformation(intptr_t, int, _Out_ intptr_t *, int, _Out_ int *)')(
  own[0],
  TOKEN_LINKED_TOKEN,
  linked,
  8,
  [0],
);
advapi32.func('int DuplicateTokenEx(intptr_t, uint32_t, void *, int, int, _Out_ intptr_t *)')(
  linked[0],
  TOKEN_ALL_ACCESS,
  null,
  SECURITY_IMPERSONATION,
  TOKEN_PRIMARY,
  limited,
);

const startup = Buffer.alloc(STARTUP.bytes);
startup.writeUInt32LE(STARTUP.bytes);
startup.writeUInt32LE(STARTF_USESTDHANDLES, STARTUP.flags);
STANDARD_HANDLES.forEach((which, at) => {
  const handle = kernel32.func('intptr_t GetStdHandle(int)')(which);
  kernel32.func('int SetHandleInformation(intptr_t, int, int)')(handle, INHERIT, INHERIT);
  startup.writeBigInt64LE(BigInt(handle), STARTUP.handles + 8 * at);
});

const command = process.argv.slice(2).map((word) => `"${word}"`);
const started = Buffer.alloc(24);
advapi32.func(
  'int CreateProcessAsUserW(intptr_t, str16, str16, void *, void *, int, int, void *, str16, void *, void *)',
)(limited[0], null, command.join(' '), null, null, 1, 0, null, null, startup, started);
kernel32.func('int WaitForSingleObject(intptr_t, uint32_t)')(started.readBigInt64LE(), INFINITE);
