package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"hoistline/server/internal/manual"
)

func (h *handlers) ListManuals(c *echo.Context, params ListManualsParams) error {
	// The generated wrapper checks only that the parameter is present.
	if err := manual.ValidateDriveModel(params.DriveModel); err != nil {
		return err
	}
	entries, err := h.Catalogue.ListManuals(c.Request().Context(), params.DriveModel)
	if err != nil {
		return err
	}

	manuals := make([]Manual, len(entries))
	for index, entry := range entries {
		manuals[index] = Manual{
			ID:          entry.ID,
			DocumentKey: entry.DocumentKey,
			Title:       entry.Title,
			Kind:        ManualKind(entry.Kind),
			Version:     entry.Version,
			SizeBytes:   entry.SizeBytes,
			SHA256:      entry.SHA256,
		}
	}
	return c.JSON(http.StatusOK, ManualList{Manuals: manuals})
}

func (h *handlers) ListDriveModels(c *echo.Context) error {
	driveModels, err := h.Catalogue.ListDriveModels(c.Request().Context())
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, DriveModelList{DriveModels: driveModels})
}

func (h *handlers) GetHealth(c *echo.Context) error {
	if err := h.Catalogue.CheckHealth(c.Request().Context()); err != nil {
		return err
	}
	return c.JSON(http.StatusOK, Health{Status: HealthStatusOk})
}
