// Jest loads this in place of global.css, which only Metro can compile.
