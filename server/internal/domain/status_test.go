package domain_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/calendar"
	"standfest/server/internal/domain"
)

func TestDeriveScaffoldStatus(t *testing.T) {
	content, err := os.ReadFile("../../api/status-cases.json")
	require.NoError(t, err)
	var cases []struct {
		domain.ScaffoldFacts
		Name     string
		Today    calendar.Date
		Expected domain.ScaffoldStatus
	}
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			require.Equal(t, testCase.Expected, domain.DeriveScaffoldStatus(testCase.ScaffoldFacts, testCase.Today))
		})
	}
}
