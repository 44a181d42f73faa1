package httpapi

import (
	_ "embed"
	"html/template"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/text/language"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

//go:embed link_page.html
var linkPageSource string

var linkPage = template.Must(template.New("link_page").Parse(linkPageSource))

// linkPageLanguages falls back to its first entry. Fiber's AcceptsLanguages would not take "de-DE" for German.
var linkPageLanguages = []language.Tag{language.English, language.German}

var linkPageMatcher = language.NewMatcher(linkPageLanguages)

// GetSignInPage serves GET /links/sign-in.
func (s *Server) GetSignInPage(c fiber.Ctx, params api.GetSignInPageParams) error {
	return sendLinkPage(c, "sign-in", params.Code)
}

// GetInvitationPage serves GET /links/invitation.
func (s *Server) GetInvitationPage(c fiber.Ctx, params api.GetInvitationPageParams) error {
	return sendLinkPage(c, "invitation", params.Code)
}

// sendLinkPage never looks the code up, so a mail scanner that follows the link neither uses nor tests it.
func sendLinkPage(c fiber.Ctx, route, codeText string) error {
	code, parseError := domain.ParseCode(codeText)
	_, languageIndex := language.MatchStrings(linkPageMatcher, c.Get(fiber.HeaderAcceptLanguage))
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	return linkPage.Execute(c, struct {
		IsGerman, IsComplete bool
		Route                string
		Code                 domain.Code
	}{linkPageLanguages[languageIndex] == language.German, parseError == nil, route, code})
}
