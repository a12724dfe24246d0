// The library's own mock omits the flag that Babel needs to find its default export.
module.exports = { __esModule: true, ...jest.requireActual("@gorhom/bottom-sheet/mock") };
