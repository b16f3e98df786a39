/**
 * A desktop browser cannot follow a redirect to the app's scheme. So when the preview opened this
 * page as a popup, the chosen link is handed to the preview instead of being followed.
 */
export function consentPage(allowUrl: URL, denyUrl: URL): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in</title>
<style>
  body { font: 17px/1.5 system-ui; max-width: 22rem; margin: 15vh auto; padding: 0 1rem; text-align: center }
  a { display: block; margin-top: 12px; padding: 12px; border: 1px solid; border-radius: 12px; text-decoration: none }
</style>
<h1>Let Earshot read your files?</h1>
<p>This page stands in for the source's own sign-in.</p>
<a href="${allowUrl.href}">Allow</a>
<a href="${denyUrl.href}">Deny</a>
<script>
  addEventListener('click', event => {
    if (opener && event.target.href) {
      event.preventDefault();
      opener.postMessage(event.target.href, '*');
    }
  });
</script>
</html>`;
}
