// Version 1.0 had addresses with no #.
if (/^\/(asset\/.+|add|export|help|introduction)$/.test(location.pathname)) {
  location.replace('/#' + location.pathname)
}
