package httpapi

import (
	_ "embed"
	"html/template"

	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

//go:embed link_page.html
var linkPageSource string

var linkPage = template.Must(template.New("link_page").Parse(linkPageSource))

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
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	return linkPage.Execute(c, struct {
		IsGerman, IsComplete bool
		Route                string
		Code                 domain.Code
	}{c.AcceptsLanguages("de", "en") == "de", parseError == nil, route, code})
}
