/** A fault that whoever runs the program can mend. The command line prints its message, with no stack. */
export class OperatorError extends Error {}
