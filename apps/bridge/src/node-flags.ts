/**
 * The command-line options that Node runs the packaged bridge with. Its defaults suit a server: a
 * file transfer's garbage would take 35 MB more from a game that wants all of the PC's memory.
 */
export const NODE_FLAGS = ['--max-semi-space-size=1', '--v8-pool-size=1'];
