<!doctype html>
<html lang="{{if .IsGerman}}de{{else}}en{{end}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Standfest</title>
<style>
  :root { color-scheme: light dark; --page: #f4f5f9; --card: #fff; --text: #11224e; --secondary: #566074; }
  @media (prefers-color-scheme: dark) { :root { --page: #0b1226; --card: #16213d; --text: #f1f5f9; --secondary: #a5b0c5; } }
  body { margin: 0; padding: 64px 24px; background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif; text-align: center; }
  h1 { margin: 12px 0 24px; font-size: 32px; }
  main { max-width: 340px; margin: auto; padding: 8px 24px; border-radius: 20px; background: var(--card); }
  h2 { font-size: 20px; }
  p { color: var(--secondary); }
  a { display: block; padding: 16px; border-radius: 12px; background: #f87b1b; color: #11224e; font-weight: 700; text-decoration: none; }
  code { color: var(--text); font-size: 24px; font-weight: 700; user-select: all; }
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
  <p><code>{{.Code.FormatGroups}}</code></p>
{{- end}}
</main>
</body>
</html>
