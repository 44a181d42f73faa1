package domain_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/domain"
)

func TestParseCodeReadsWhatPeopleType(t *testing.T) {
	for _, text := range []string{"7K2M9QX4T01Z", "7k2m-9qx4-t01z", " 7K2M 9QX4 TOIZ\n", "7K2M–9QX4–tolz"} {
		code, err := domain.ParseCode(text)

		require.NoError(t, err, text)
		require.Equal(t, domain.Code("7K2M9QX4T01Z"), code)
	}
}

func TestParseCodeRefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "7K2M9QX4T01", "7K2M9QX4T01ZZ", "7K2M9UX4T01Z", "7K2M9<X4T01Z"} {
		_, err := domain.ParseCode(text)

		require.Error(t, err, text)
	}
}

func FuzzParseCode(f *testing.F) {
	f.Add(domain.NewCode().FormatGroups())
	f.Add("7k2m ßqx4 toilz")
	f.Fuzz(func(t *testing.T, text string) {
		code, err := domain.ParseCode(text)
		if err != nil {
			return
		}
		require.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{12}$`, code)
		reparsed, err := domain.ParseCode(code.FormatGroups())
		require.NoError(t, err)
		require.Equal(t, code, reparsed)
	})
}
