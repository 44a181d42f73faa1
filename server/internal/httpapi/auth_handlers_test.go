package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/application"
	"standfest/server/internal/domain"
)

func TestRegisterStartsWithAllRemindersOn(t *testing.T) {
	client := apitest.StartServer(t).Register(t, api.RoleSiteManager)

	profile := apitest.Decode[api.Profile](client.Get("/profile").RequireStatus(http.StatusOK))

	require.Equal(t, api.Profile{
		ID: uuid.MustParse(client.UserID), Email: client.Email, HasPassword: true, Name: "Jörg Weiß", Company: "Weiß Bau GmbH",
		Role: api.RoleSiteManager, Language: api.LanguageDe, CreatedAt: profile.CreatedAt, NotifyLeadDays: 2,
		NotifyWeekly: true, NotifyBeforeExpiry: true, NotifyDue: true, NotifyOverdue: true, NotifyBlockMail: true,
	}, profile)
}

func TestRegisterRefusesATakenAddressInAnyCase(t *testing.T) {
	client := apitest.StartServer(t).Register(t, api.RoleForeman)

	client.Post("/auth/register", apitest.NewRegistration(object{"email": " " + strings.ToUpper(client.Email)})).
		RequireError(http.StatusConflict, domain.CodeEmailTaken)
}

func TestRegisterRefusesAnInvalidAddress(t *testing.T) {
	client := apitest.StartServer(t).NewClient(t)

	for _, email := range []string{"no-at-sign", "Jörg <j@example.test>", "a@example.test\r\nBcc: b@example.test"} {
		client.Post("/auth/register", apitest.NewRegistration(object{"email": email})).RequireFieldError("email", domain.FieldInvalid)
	}
}

func TestRegisterCountsThePasswordLimitInBytes(t *testing.T) {
	client := apitest.StartServer(t).NewClient(t)

	client.Post("/auth/register", apitest.NewRegistration(object{"password": strings.Repeat("ä", 36)})).RequireStatus(http.StatusCreated)
	client.Post("/auth/register", apitest.NewRegistration(object{"password": strings.Repeat("ä", 37)})).
		RequireFieldError("password", domain.FieldTooLong)
}

func TestLoginIgnoresCaseAndSpacesInTheAddress(t *testing.T) {
	client := apitest.StartServer(t).Register(t, api.RoleForeman)

	response := client.Post("/auth/login", object{"email": " " + strings.ToUpper(client.Email) + " ", "password": apitest.Password})

	require.Equal(t, client.UserID, apitest.Decode[api.Session](response.RequireStatus(http.StatusOK)).Profile.ID.String())
}

func TestLoginAnswersTheSameForAWrongPasswordAndAnUnknownAddress(t *testing.T) {
	client := apitest.StartServer(t).Register(t, api.RoleForeman)

	wrongPassword := client.Post("/auth/login", object{"email": client.Email, "password": apitest.Password + " "})
	unknownAddress := client.Post("/auth/login", object{"email": "unknown@example.test", "password": apitest.Password})

	wrongPassword.RequireError(http.StatusUnauthorized, domain.CodeInvalidCredentials)
	require.Equal(t, wrongPassword.Content, unknownAddress.Content)
}

func TestLoginRefusesAPasswordThatOnlyStartsWithTheRight72Bytes(t *testing.T) {
	client := apitest.StartServer(t).NewClient(t)
	password := strings.Repeat("a", 72)
	registration := apitest.NewRegistration(object{"password": password})
	client.Post("/auth/register", registration).RequireStatus(http.StatusCreated)

	client.Post("/auth/login", object{"email": registration["email"], "password": password + "b"}).
		RequireError(http.StatusUnauthorized, domain.CodeInvalidCredentials)
}

func TestLogoutRevokesOnlyTheCallersSession(t *testing.T) {
	phone := apitest.StartServer(t).Register(t, api.RoleForeman)
	tablet := phone.Server.NewClient(t)
	tablet.Token = apitest.Decode[api.Session](tablet.Post("/auth/login", object{"email": phone.Email, "password": apitest.Password})).Token

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/profile").RequireError(http.StatusUnauthorized, domain.CodeUnauthorized)
	tablet.Get("/profile").RequireStatus(http.StatusOK)
}

func TestSessionExpiresAfter90DaysWithoutUse(t *testing.T) {
	client := apitest.StartServer(t).Register(t, api.RoleForeman)

	client.At(time.Now().AddDate(0, 0, 91)).Get("/profile").RequireError(http.StatusUnauthorized, domain.CodeUnauthorized)
}

func TestSessionIsRenewedInUse(t *testing.T) {
	client := apitest.StartServer(t).Register(t, api.RoleForeman)

	client.At(time.Now().AddDate(0, 0, 89)).Get("/profile").RequireStatus(http.StatusOK)

	client.At(time.Now().AddDate(0, 0, 178)).Get("/profile").RequireStatus(http.StatusOK)
}

func TestTokenOfAnotherSecretIsRefused(t *testing.T) {
	client := apitest.StartServer(t).Register(t, api.RoleForeman)
	otherServer := apitest.StartServer(t, func(options *application.Options) { options.TokenSecret += "-rotated" })

	client.On(t, otherServer).Get("/profile").RequireError(http.StatusUnauthorized, domain.CodeUnauthorized)
}
