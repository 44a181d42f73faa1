<!doctype html>
<html lang="{{if .IsGerman}}de{{else}}en{{end}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Standfest</title>
<style>
  :root { color-scheme: light dark; --page: #f4f5f9; --card: #fff; --fill: #f1f3f7; --text: #11224e; --secondary: #566074; }
  @media (prefers-color-scheme: dark) { :root { --page: #0b1226; --card: #16213d; --fill: #202d4f; --text: #f1f5f9; --secondary: #a5b0c5; } }
  html {
    min-height: 100%;
    background: radial-gradient(circle at 40px 50px, #f87b1b1a 140px, transparent 141px),
      radial-gradient(circle at right 30px bottom 30px, #f87b1b1a 110px, transparent 111px), var(--page);
  }
  body { margin: 0; padding: 64px 16px; color: var(--text); font: 16px/1.4 -apple-system, Roboto, system-ui, sans-serif; text-align: center; }
  h1 { margin: 8px 0 24px; font-size: 32px; }
  main { display: grid; gap: 16px; max-width: 340px; margin: auto; padding: 20px; border-radius: 20px; background: var(--card); box-shadow: 0 10px 24px #11224e1f; }
  h2 { margin: 0; font-size: 20px; }
  p { margin: 0; color: var(--secondary); }
  a { padding: 15px; border-radius: 12px; background: #f87b1b; color: #11224e; font-weight: 700; text-decoration: none; }
  a:active { opacity: 0.7; }
  code { padding: 12px 4px; border-radius: 12px; background: var(--fill); font: 700 22px ui-monospace, monospace; -webkit-user-select: all; user-select: all; }
</style>
</head>
<body>
<svg width="76" height="76" viewBox="0 0 48 48" aria-hidden="true"><rect width="48" height="48" rx="12" fill="#11224e"/><g fill="none" stroke-linecap="round" stroke-linejoin="round"><path d="M13 9v30M35 9v30M9.5 15h29M9.5 34h29" stroke="#fff" stroke-width="2.6"/><path d="M18 24.5l4.5 4.5 8-9" stroke="#f87b1b" stroke-width="3.8"/></g></svg>
<h1>Standfest</h1>
<main>
{{- if not .IsComplete}}
  <h2>{{if .IsGerman}}Dieser Link ist unvollständig{{else}}This link is incomplete{{end}}</h2>
  <p>{{if .IsGerman}}Geben Sie den Code aus der E-Mail in der App ein.{{else}}Type the code from the mail into the app.{{end}}</p>
{{- else}}
  {{- if eq .Route "sign-in"}}
  <h2>{{if .IsGerman}}Anmelden{{else}}Sign in{{end}}</h2>
  {{- else}}
  <h2>{{if .IsGerman}}Einladung annehmen{{else}}Accept the invitation{{end}}</h2>
  {{- end}}
  <a href="standfest://{{.Route}}?code={{.Code}}">{{if .IsGerman}}In der App öffnen{{else}}Open in the app{{end}}</a>
  <p>{{if .IsGerman}}Ist die App auf einem anderen Gerät? Geben Sie dort diesen Code ein:{{else}}Is the app on another device? Type this code there:{{end}}</p>
  <code>{{.Code.FormatGroups}}</code>
{{- end}}
{{- if eq .Route "invitation"}}
  <p>{{if .IsGerman}}Wählen Sie dazu in den Einstellungen der App „Einladungscode eingeben“.{{else}}To do so, choose “Enter invitation code” in the app’s settings.{{end}}</p>
{{- end}}
</main>
</body>
</html>
