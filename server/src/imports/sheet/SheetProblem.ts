/** Why a file or one of its rows can't be read, in words for the person who sent it. */
export class SheetProblem extends Error {}
