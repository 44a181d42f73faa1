package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/apitest"
)

func TestLinkPageUsesThePreferredLanguage(t *testing.T) {
	server := apitest.StartServer(t)
	for acceptLanguage, expectedLanguage := range map[string]string{
		"de-DE":                   "de",
		"de-AT,en;q=0.9":          "de",
		"tr-TR,de;q=0.9,en;q=0.8": "de",
		"en-GB,de;q=0.9":          "en",
		"pl-PL":                   "en",
	} {
		page := server.NewClient(t).WithHeader("Accept-Language", acceptLanguage).Get("/links/sign-in?code=7K2M9QX4T01Z")

		require.Contains(t, string(page.Content), `<html lang="`+expectedLanguage+`">`, acceptLanguage)
	}
}

func TestLinkPageExplainsALinkWithoutACode(t *testing.T) {
	client := apitest.StartServer(t).NewClient(t).WithHeader("Accept-Language", "en")
	for _, path := range []string{"/links/sign-in", "/links/invitation", "/links/invitation?code="} {
		page := client.Get(path).RequireStatus(http.StatusOK)

		require.Contains(t, string(page.Content), "This link is incomplete", path)
	}
}
