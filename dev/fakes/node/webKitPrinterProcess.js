// The child process of createWebKitPrinter.js, run by gjs. Its argument is the JSON of
// { htmlPath, pdfPath, widthPt, heightPt, marginsPt }.
/* global ARGV, imports, printerr */
imports.gi.versions.Gtk = '3.0';
imports.gi.versions.WebKit2 = '4.1';
const { GLib, Gtk, WebKit2 } = imports.gi;

const { htmlPath, pdfPath, widthPt, heightPt, marginsPt } = JSON.parse(ARGV[0]);

function exitWithError(message) {
  printerr(message);
  imports.system.exit(1);
}

function createPageSetup() {
  const { POINTS } = Gtk.Unit;
  const pageSetup = new Gtk.PageSetup();
  pageSetup.set_paper_size(Gtk.PaperSize.new_custom('report', 'Report', widthPt, heightPt, POINTS));
  for (const [side, lengthPt] of Object.entries(marginsPt)) {
    pageSetup[`set_${side}_margin`](lengthPt, POINTS);
  }
  return pageSetup;
}

function printWebView(webView) {
  const settings = new Gtk.PrintSettings();
  settings.set_printer('Print to File');
  settings.set('output-file-format', 'pdf');
  settings.set('output-uri', GLib.filename_to_uri(pdfPath, null));
  const operation = WebKit2.PrintOperation.new(webView);
  operation.set_print_settings(settings);
  operation.set_page_setup(createPageSetup());
  operation.connect('failed', (_, error) => exitWithError(error.message));
  operation.connect('finished', () => Gtk.main_quit());
  operation.print();
}

function printHtmlFile() {
  Gtk.init(null);
  // Hinting rounds each glyph's width to whole pixels, which iOS does not do.
  Gtk.Settings.get_default().gtk_xft_hinting = 0;
  const webView = new WebKit2.WebView({
    is_ephemeral: true,
    // As on a phone, neither files nor the network can be loaded.
    default_content_security_policy: "default-src data: 'unsafe-inline'",
  });
  webView.connect('load-changed', (_, loadEvent) => {
    if (loadEvent === WebKit2.LoadEvent.FINISHED) {
      printWebView(webView);
    }
  });
  webView.connect('web-process-terminated', (_, reason) =>
    exitWithError(`The web process terminated: reason=${reason}`),
  );
  const [, htmlBytes] = GLib.file_get_contents(htmlPath);
  webView.load_html(new TextDecoder().decode(htmlBytes), null);
  Gtk.main();
}

printHtmlFile();
